id: aesop-first-fables
title: More First Fables
translation: 寓言启蒙小故事
collection: first-stories
cover: {color: coral, sprites: [bear, boy]}
stories:
  - id: bundle-of-sticks
    title: The Bundle of Sticks
    translation: 一捆树枝
    level: short
    source: Perry 53
    scenes: |
      @ farm old-man boy anger boy
      Three brothers fight all day. | 三兄弟整天吵架。
      Dad is very sad. | 爸爸很难过。
      @ farm old-man sticks boy
      He puts ten sticks together. | 他把十根树枝捆在一起。
      "Who can break this?" he says. | 他问：“谁能把它折断？”
      The boys try and try, but they can't. | 孩子们试了又试，都折不断。
      Now Dad gives one to each boy. | 爸爸又给他们一人一根。
      One, two, three! They can all do it. | 一、二、三！他们全都折断了。
      @ farm old-man boy boy little-boy
      "You are like the sticks," says Dad. | 爸爸说：“你们就像这些树枝。”
      "Together, you are strong." | “在一起，你们才有力量。”
      The three brothers hold hands. | 三兄弟拉起了手。
  - id: two-friends-and-bear
    title: Two Friends and a Bear
    translation: 两个朋友和熊
    level: short
    source: Perry 65
    scenes: |
      @ forest boy young-man bear
      Two friends are walking, and a bear comes! | 两个朋友正走着，熊来了！
      The tall one goes up a tree. | 高个子爬上了树。
      He does not help his friend. | 他没有管他的朋友。
      @ forest boy bear question
      The short one lies down, very still. | 矮个子躺下来，一动不动。
      The bear puts her nose to his ear. | 熊把鼻子凑到他的耳边。
      Then she walks away. | 然后她走开了。
      @ forest boy tree young-man
      The tall one comes down. | 高个子从树上下来了。
      "What does the bear say?" he asks. | 他问：“熊说什么呀？”
      "She says good friends don't run away!" | “她说，好朋友不会只顾自己逃跑！”
  - id: oak-and-reed
    title: The Oak and the Reed
    translation: 橡树和芦苇
    level: short
    source: Perry 70
    scenes: |
      @ river tree reeds
      A big oak stands by the water. | 水边立着一棵大橡树。
      A little reed grows next to him. | 旁边长着一根小芦苇。
      "I am tall and strong," says the oak. | 橡树说：“我又高又壮。”
      "But you bend all the time!" | “可你总是弯着腰！”
      @ river wind tree reeds
      One night, it is very windy. | 一天夜里，刮起了大风。
      The reed bends down, down, down. | 芦苇把腰弯得低低的。
      The oak does not bend. Crack! | 橡树就是不弯腰。咔嚓！
      @ river log reeds sun
      In the morning, the oak is down. | 到了早上，橡树倒在地上。
      The little reed stands up again. | 小芦苇又站了起来。
  - id: tree-with-no-fruit
    title: The Tree with No Fruit
    translation: 行人和梧桐树
    level: short
    source: Perry 175
    scenes: |
      @ road man traveller sun
      Two men walk down a long road. | 两个人走在长长的路上。
      The sun is very hot. | 太阳火辣辣的。
      @ meadow man tree traveller
      They see a tree and sit under it. | 他们看见一棵树，就坐到树下。
      Ah, it is nice and cool! | 啊，真凉快！
      One man looks up. | 一个人抬头看了看。
      "No apples, no pears, no oranges." | “没有苹果，没有梨，也没有橘子。”
      "This tree is no good," he says. | 他说：“这棵树真没用。”
      @ meadow man surprise tree anger
      "No good?" says the tree. | 树说：“没用？”
      "Who is keeping the sun off your head?" | “是谁在给你们遮太阳呀？”
  - id: two-pots
    title: The Two Pots
    translation: 两只罐子
    level: short
    source: Perry 378
    scenes: |
      @ river pot urn
      Two pots are in the water. | 两只罐子漂在水上。
      Black Pot is iron. Little Pot is clay. | 黑罐是铁的，小罐是陶的。
      Up and down they go. | 它们一上一下地漂着。
      @ river pot speech urn
      "Come here, my friend," says Black Pot. | 黑罐说：“过来吧，朋友。”
      "Let's swim together. I can help you." | “我们一起游，我可以帮你。”
      "No, thank you," says Little Pot. | 小罐说：“不用了，谢谢你。”
      @ river pot reeds urn
      "You touch me, and I break." | “你碰到我，我会碎。”
      "I touch you, and I break, too!" | “我碰到你，碎的还是我！”
      So they just wave and say hello. | 于是，它们只远远地招手问好。
  - id: tummy-and-hands
    title: The Tummy and the Hands
    translation: 肚子和手脚
    level: short
    source: Perry 130
    scenes: |
      @ cottage boy table bread
      "We work all day," say the hands. | 手说：“我们整天干活。”
      "We walk all day," say the legs. | 腿说：“我们整天走路。”
      "But the tummy just eats!" | “可肚子只管吃！”
      @ cottage boy anger bowl
      So the hands do not take the spoon. | 于是，手不拿勺子了。
      The mouth does not open. | 嘴也不张开了。
      @ cottage boy dizzy bed
      Three days go by. | 三天过去了。
      Now the legs can't stand. | 腿站不起来了。
      The hands can't clap. | 手也拍不动了。
      @ cottage boy heart noodles
      "Oh, the tummy helps us all!" they say. | 他们说：“哦，原来肚子在帮我们大家！”
      "Let's have dinner!" | “快开饭吧！”
  - id: dress-for-moon
    title: A Dress for the Moon
    translation: 月亮的新衣
    level: short
    source: Perry 468
    scenes: |
      @ night-sky crescent-moon dress
      Little Moon wants a new dress. | 小月亮想要一条新裙子。
      "Mum, please make one for me," she says. | 她说：“妈妈，给我做一条吧。”
      "I want it to fit just right." | “我要正好合身的。”
      @ night-sky crescent-moon thread scissors
      "How can I?" says Mum. | 妈妈说：“这可怎么做呀？”
      "Today you are thin, like a banana." | “今天你瘦瘦的，像香蕉。”
      "Next week you are like a bowl." | “下星期你就像一只碗。”
      @ night-sky moon star
      "Then you are big, like a ball!" | “再往后，你又圆得像个球！”
      So look up at night. | 晚上抬头看看吧。
      Little Moon still has no dress. | 小月亮到现在还没有裙子呢。
  - id: mountain-and-mouse
    title: The Mountain and the Mouse
    translation: 大山和小老鼠
    level: short
    source: Perry 520
    scenes: |
      @ field mountain farmer woman
      Boom! Boom! What is that? | 轰隆！轰隆！是什么声音？
      The big mountain is shaking. | 大山在摇晃。
      All the people come to look. | 大家都跑来看。
      @ mountain boy question girl farmer
      "Something big is coming out!" they say. | 他们说：“有个大家伙要出来了！”
      "Is it an elephant?" asks a boy. | 一个男孩问：“是大象吗？”
      "Is it a dragon?" asks a girl. | 一个女孩问：“是龙吗？”
      They wait all day and all night. | 他们等了一天一夜。
      @ mountain mouse boy surprise girl
      Shh! A little hole opens. | 嘘！山上裂开一个小洞。
      And out comes one very small mouse. | 从里面钻出来一只小小的老鼠。
  - id: boy-and-nuts
    title: The Boy and the Nuts
    translation: 男孩和坚果
    level: short
    source: Aesop, The Boy and the Filberts
    scenes: |
      @ cottage little-boy jar
      A boy sees a jar of nuts. | 男孩看见一罐坚果。
      "Yummy!" he says, and in goes his hand. | “真香！”他说着，把手伸了进去。
      He takes as many as he can. | 他抓了满满一大把。
      @ cottage little-boy tears jar woman
      Now his hand is too big. | 这下他的拳头太大了。
      "Mum, help! I can't get it out!" | “妈妈，快来！我的手出不来了！”
      "Open your hand," says Mum. | 妈妈说：“把手松开。”
      "Take just two or three." | “只拿两三颗。”
      @ cottage little-boy heart chestnut woman
      He tries, and out comes his hand. | 他一试，手就出来了。
      Now he can eat his nuts. | 现在他能吃到坚果啦。
  - id: help-me-first
    title: Help Me First
    translation: 先救我上来
    level: short
    source: Perry 211
    scenes: |
      @ river boy
      A boy is playing by the river. | 一个男孩在河边玩。
      Oops! He falls in, and he can't swim. | 哎呀！他掉进河里了，可他不会游泳。
      "Help! Help!" he says. | 他喊：“救命！救命！”
      @ river boy tears man speech
      A man stops and looks at him. | 一个人停下来看着他。
      "You bad boy!" says the man. | 那人说：“你这个淘气的孩子！”
      "Don't play by the water." | “不能在水边玩。”
      "Where are your mum and dad?" | “你的爸爸妈妈在哪儿？”
      @ river boy rope man
      "Please help me first," says the boy. | 男孩说：“请先救我上去。”
      "Then you can tell me all that!" | “然后再说这些吧！”
      "Oh, yes!" The man pulls him out. | “哦，对！”那人把他拉了上来。
  - id: flies-and-honey
    title: The Flies and the Honey
    translation: 苍蝇和蜂蜜
    level: short
    source: Perry 80
    scenes: |
      @ cottage honey fly
      There is honey on the table. | 桌上洒了一些蜂蜜。
      One fly comes, then two, then three. | 飞来一只苍蝇，接着是两只、三只。
      "Yummy! Let's have a party!" | “真好吃！我们来聚餐吧！”
      @ cottage fly honey fly heart
      They stand in the honey and eat. | 他们站在蜂蜜里吃。
      They sit in the honey and eat more. | 他们又坐在蜂蜜里接着吃。
      @ cottage fly honey fly tears
      Now it is time to go home. | 该回家了。
      But their legs are stuck! | 可是他们的腿粘住了！
      Their wings are stuck too. | 翅膀也粘住了。
      "Oh no," they say. | 他们说：“糟了。”
      "All this, for a little honey!" | “就为了这么一点儿蜂蜜！”
  - id: proud-lamp
    title: The Proud Lamp
    translation: 骄傲的油灯
    level: short
    source: Perry 349
    scenes: |
      @ night-cottage lamp girl
      It is night, and a lamp is on. | 夜里，一盏油灯亮着。
      The room is warm and bright. | 屋里又暖和又亮堂。
      "Look at my light!" says the lamp. | 油灯说：“看看我的光！”
      "I am brighter than the sun!" | “我比太阳还亮！”
      @ night-cottage wind lamp
      A little wind comes in at the door. | 一阵小风从门口吹进来。
      Puff! The lamp goes out. | 噗！灯灭了。
      @ night-cottage lamp sparkles girl
      A girl lights it again. | 小女孩又把它点亮。
      "Shh, little lamp, just shine," she says. | 她说：“嘘，小油灯，好好发光吧。”
      "The sun and stars never go out." | “太阳和星星可从来吹不灭。”
  - id: hot-and-cold
    title: Hot and Cold
    translation: 又吹热又吹冷
    level: short
    source: Perry 35
    scenes: |
      @ snow man elf
      A man meets an elf in the snow. | 一个人在雪地里遇见了小精灵。
      The man blows on his hands. | 那人往手上哈气。
      "What is that for?" asks the elf. | 小精灵问：“这是做什么？”
      "It makes my hands warm." | “这样手就暖和了。”
      @ cottage man bowl elf question
      At home, they have hot soup. | 回到家，他们喝热汤。
      The man blows on his spoon. | 那人往勺子上吹气。
      "And what is that for?" | “这又是做什么？”
      "It makes my soup cold." | “这样汤就凉了。”
      @ snow house elf surprise
      "Hot and cold from one mouth?" | “一张嘴，又吹热又吹冷？”
      "Goodbye!" says the elf, and off he runs. | “再见！”小精灵说完就跑了。
  - id: donkeys-shadow
    title: The Donkey's Shadow
    translation: 驴的影子
    level: short
    source: Perry 460
    scenes: |
      @ desert traveller donkey farmer
      A man pays to ride a farmer's donkey. | 一个人花钱租了农夫的驴来骑。
      It is hot, and he sees no trees. | 天很热，他看不到一棵树。
      So he sits in the donkey's shadow. | 他就坐到驴的影子里。
      @ desert traveller donkey farmer anger
      "Get up!" says the farmer. | 农夫说：“起来！”
      "You can ride, but that's my shadow!" | “驴给你骑，影子可是我的！”
      "No, it's for me!" | “不，它该归我！”
      "No, me!" They go on and on. | “不，归我！”他们吵个不停。
      @ desert traveller surprise farmer sun
      The donkey does not wait. | 驴可不等他们。
      Off he goes, and his shadow goes too! | 他跑了，影子也跟着跑了！
  - id: donkey-and-little-dog
    title: The Donkey and the Little Dog
    translation: 驴和小狗
    level: short
    source: Perry 91
    scenes: |
      @ farm farmer white-dog donkey
      A farmer has a donkey and a dog. | 农夫有一头驴和一只小狗。
      The little dog dances and jumps on him. | 小狗又跳舞，又往他身上扑。
      The farmer gives her a hug. | 农夫抱了抱她。
      @ farm donkey idea
      "I want a hug too," thinks the donkey. | 驴想：“我也想要抱抱。”
      @ cottage donkey table farmer surprise
      He runs into the room and dances. | 他跑进屋里，跳起舞来。
      Down go the cups and bowls! | 杯子和碗全掉在了地上！
      Then he sits on the farmer. | 接着，他坐到了农夫身上。
      "Help! Get off!" | “救命！快下去！”
      @ farm donkey tears
      "Oh," says the donkey. | 驴说：“唉。”
      "I am not a little dog." | “我毕竟不是小狗呀。”
  - id: dog-with-bell
    title: The Dog with a Bell
    translation: 挂铃铛的狗
    level: short
    source: Perry 332
    scenes: |
      @ farm dog anger farmer
      This dog is not nice. | 这只狗可不乖。
      He runs up and bites people's legs. | 他总跑上去咬人的腿。
      So the farmer puts a bell on him. | 于是农夫给他挂了个铃铛。
      @ market dog sparkles bell
      The dog loves his new bell. | 狗可喜欢他的新铃铛了。
      He walks up and down the road. | 他在街上走来走去。
      "Look at my present! I am so good!" | “看看我的礼物！我多棒呀！”
      @ market dog surprise white-dog
      "That is no present," says an old dog. | 一只老狗说：“那可不是礼物。”
      "Listen to what it says." | “你听听它在说什么。”
      "It says, here comes a bad dog!" | “它在说：坏狗来啦！”
  - id: ready-to-go
    title: Ready to Go
    translation: 谁在等谁
    level: short
    source: Perry 330
    scenes: |
      @ cottage man dog
      A man is going on a long walk. | 一个人要出远门。
      His dog sits by the door. | 他的狗坐在门口。
      @ cottage man question hat boot
      "Where is my hat?" says the man. | 那人说：“我的帽子呢？”
      "Where are my shoes? Where's my bag?" | “我的鞋呢？我的包呢？”
      He runs from room to room. | 他从这屋跑到那屋。
      @ cottage man anger dog
      Then he sees the dog. | 这时他看见了狗。
      "Don't just sit there! Get ready!" | “别光坐着！快准备！”
      @ road man dog
      The dog wags his tail. | 狗摇了摇尾巴。
      "I am ready," he says. | 他说：“我早准备好了。”
      "I am waiting for you!" | “我在等你呢！”
  - id: run-hare-run
    title: Run, Hare, Run
    translation: 猎狗和野兔
    level: short
    source: Perry 331
    scenes: |
      @ meadow dog hare surprise
      A big dog sees a little hare. | 大狗看见一只小野兔。
      The hare runs, and the dog runs too. | 野兔撒腿就跑，狗跟着就追。
      They run up the hill and down again. | 他们跑上山，又跑下山。
      @ field dog dizzy
      The dog is hot, so he stops. | 狗跑得太热，停了下来。
      Goodbye, hare! | 再见啦，野兔！
      @ field dog shepherd
      "You have long legs," says a boy. | 一个牧童说：“你的腿那么长。”
      "But that little hare is faster!" | “却跑不过那只小兔子！”
      "I only run for my lunch," he says. | 狗说：“我只是为了午饭跑。”
      "She runs for her life!" | “她可是为了活命跑呀！”
  - id: two-frogs-look-for-water
    title: Two Frogs Look for Water
    translation: 两只青蛙找水
    level: short
    source: Perry 43
    scenes: |
      @ field frog frog sun
      It is hot, and there is no rain. | 天很热，一直不下雨。
      The pond has no water now. | 池塘里没有水了。
      Two frogs go to find a new home. | 两只青蛙去找新家。
      @ farm frog heart well frog
      They come to a deep well. | 他们来到一口深井旁。
      "Look, water!" says the little frog. | 小青蛙说：“看，有水！”
      "Let's jump in! One, two..." | “我们跳下去吧！一、二……”
      "Wait!" says the big frog. | 大青蛙说：“等等！”
      "What if this water goes too?" | “要是这里的水也干了呢？”
      "How can we get out?" | “我们怎么上来呀？”
      @ road frog frog
      So on they go, jump, jump, jump. | 于是，他们一蹦一跳地继续往前找。
  - id: two-goats-on-bridge
    title: Two Goats on a Bridge
    translation: 两只山羊过桥
    level: short
    source: La Fontaine, The Two Goats
    scenes: |
      @ river goat bridge goat
      Here is a very small bridge. | 这儿有一座窄窄的小桥。
      One goat is walking on it. | 一只山羊走上了桥。
      Oh no, here comes one more! | 哎呀，对面又来了一只！
      They meet, nose to nose. | 他们鼻子对着鼻子，碰上了。
      @ river goat anger goat anger
      "Go back! It's my turn!" says one. | 一只说：“退回去！该我过！”
      "No, you go back! It's my turn!" | “不，你退回去！该我过！”
      Heads go down, and they push. | 他们低下头，顶了起来。
      @ river goat tears goat tears
      Splash! Splash! | 扑通！扑通！
      Now no one is on the bridge. | 现在桥上谁也没有了。
      And two cold goats are in the water. | 水里倒多了两只冷得发抖的山羊。
  - id: swan-fish-and-crab
    title: The Swan, the Fish and the Crab
    translation: 天鹅、鱼和螃蟹
    level: short
    source: Krylov, Swan, Pike and Crayfish
    scenes: |
      @ river swan fish crab cart
      Swan, Fish and Crab have a cart. | 天鹅、鱼和螃蟹有一辆小车。
      It is not very big. | 车不算大。
      "Let's pull it together," they say. | 他们说：“我们一起拉吧。”
      "One, two, three, go!" | “一、二、三，拉！”
      @ sky swan
      Swan pulls up, to the sky. | 天鹅往天上拉。
      @ river fish cart crab
      Fish pulls down, to the water. | 鱼往水里拉。
      Crab pulls back, to the grass. | 螃蟹往后面的草地上拉。
      They pull all morning and all afternoon. | 他们从上午一直拉到下午。
      @ river cart
      And where is the cart today? | 今天，那辆车到哪儿了呢？
      Look, it is still there! | 瞧，它还在老地方！
  - id: monkey-and-glasses
    title: The Monkey and the Glasses
    translation: 猴子和眼镜
    level: short
    source: Krylov, The Monkey and the Spectacles
    scenes: |
      @ jungle monkey glasses
      Grandma Monkey can't see very well. | 猴奶奶的眼睛不好了。
      "Glasses can help," says a friend. | 朋友说：“眼镜能帮上忙。”
      So she gets six pairs. | 她就弄来了六副。
      @ jungle glasses monkey question glasses
      She puts some on her head. | 她把眼镜顶在头上。
      She puts some on her tail. | 她把眼镜套在尾巴上。
      She puts some in her mouth, too. | 她还把眼镜放进嘴里。
      But oh no, she can't see! | 哎呀，她还是看不清！
      @ jungle monkey anger glasses rock
      "They are no good!" she says. | 她说：“一点儿用也没有！”
      And out they all go. | 眼镜全被扔了出去。
      Do you know where glasses go? | 你知道眼镜该戴在哪儿吗？
  - id: house-for-dog
    title: A House for the Dog
    translation: 狗盖房子
    level: short
    source: Perry 449
    scenes: |
      @ snow dog tears
      It is winter, and Dog is cold. | 冬天到了，狗很冷。
      He sleeps in a little ball. | 他缩成一个小球睡觉。
      "I need a house," he says. | 他说：“我得有座房子。”
      "A small one is OK." | “小小的就行。”
      @ meadow dog sun
      Now it is summer, and Dog is hot. | 夏天到了，狗很热。
      He sleeps with his legs out. | 他伸开四条腿睡觉。
      "Wow, I am so long!" he says. | 他说：“哇，我这么长呀！”
      "A big house is too much work." | “盖大房子太费事了。”
      @ snow dog snowflake
      So he does not make one. | 于是他就没有盖。
      And here comes winter again! | 瞧，冬天又来了！
  - id: sun-or-rain
    title: Sun or Rain?
    translation: 父亲和两个女儿
    level: short
    source: Perry 94
    scenes: |
      @ garden old-man young-woman flower
      An old man has two girls. | 一位老人有两个女儿。
      One grows flowers and carrots. | 一个种花，种胡萝卜。
      "What do you want?" he asks her. | 他问她：“你想要什么？”
      "Rain, Dad! My flowers need water." | “下雨，爸爸！我的花需要水。”
      @ village old-man woman bowl vase
      Her sister makes cups and bowls. | 她的姐姐做杯子和碗。
      "And what do you want?" he asks. | 他问：“那你想要什么？”
      "Sun, Dad! My bowls need to dry." | “出太阳，爸爸！我的碗要晒干。”
      @ road old-man question
      Dad looks up at the sky. | 爸爸抬头望着天。
      "One wants rain, and one wants sun." | “一个要雨天，一个要晴天。”
      "Oh dear, what do I want?" | “哎呀，我该盼什么好呢？”
  - id: boy-and-scorpion
    title: The Boy and the Scorpion
    translation: 男孩和蝎子
    level: short
    source: Perry 199
    scenes: |
      @ meadow little-boy grasshopper
      A boy is playing in the grass. | 男孩在草地上玩。
      He is catching little green grasshoppers. | 他在捉绿色的小蚱蜢。
      "One, two, three, four, five!" | “一、二、三、四、五！”
      He puts them in his bag. | 他把它们装进袋子。
      @ meadow little-boy rock scorpion
      "Look, here is number six!" | “瞧，第六只在这儿！”
      Out goes his hand. | 他伸出了手。
      But this one has a long tail. | 可这一只长着长长的尾巴。
      @ meadow little-boy surprise scorpion anger
      "Stop! I am a scorpion," it says. | 它说：“住手！我是蝎子。”
      "Don't touch me! My tail can hurt you." | “别碰我！我的尾巴会蜇人。”
      "And you can lose your grasshoppers, too!" | “你的蚱蜢也会全跑掉的！”
      The boy puts his hands in his pockets. | 男孩赶紧把手插进了口袋。
