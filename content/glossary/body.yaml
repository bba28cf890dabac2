beard: 胡子
blister: 水泡
blood: 血 | drop-of-blood
breath: 呼吸；一口气
cheek: 脸颊
chest: 胸口；大箱子
chin: 下巴
elbow: 胳膊肘
eyelash: 睫毛
eyelid: 眼皮
figure: 身影；数字
forehead: 额头
heel: 脚后跟
jaw: 嘴；下巴
joint: 关节；（竹）节
lip: 嘴唇 | mouth
pain: 疼痛
sickness: 疾病
sweat: 汗；出汗 | sweat-droplets
throat: 喉咙
thumb: 大拇指
waist: 腰
wound: 伤口
