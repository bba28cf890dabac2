id: chinese-idioms-fools
title: What a Silly Idea!
translation: 可笑的寓言
collection: chinese-idioms
cover: {color: purple, sprites: [chinese-merchant, shield]}
stories:
  - id: spear-and-shield
    title: The Spear and the Shield
    translation: 自相矛盾
    level: short
    source: 自相矛盾
    scenes: |
      @ chinese-town chinese-merchant spear shield
      A man was selling spears and shields. | 有个人在卖矛和盾。
      "Look at my shield!" he shouted. | 他大声喊：“看看我的盾！”
      "Nothing in the world can go through it!" | “世上什么东西都刺不穿它！”
      @ chinese-town chinese-merchant spear sparkles chinese-boy
      Then he held up a spear. | 接着，他举起一支矛。
      "This can go through anything!" | “它什么东西都能刺穿！”
      A boy put up his hand. | 一个男孩举起了手。
      "What if your spear hits your shield?" | “用你的矛刺你的盾，会怎么样？”
      @ chinese-town chinese-merchant question chinese-boy
      The man opened his mouth. | 那人张开了嘴。
      Then he shut it again. | 又把嘴闭上了。
      He sold nothing that day. | 那天，他什么也没卖出去。
  - id: man-who-could-not-play
    title: The Man Who Could Not Play
    translation: 滥竽充数
    level: short
    source: 滥竽充数
    scenes: |
      @ chinese-palace chinese-man flute chinese-emperor
      The king loved his three hundred pipers. | 齐王很喜欢他的三百个吹竽的乐师。
      They always played all together. | 他们总是一起吹。
      Mr Nanguo could not play at all. | 南郭先生根本不会吹。
      @ chinese-palace chinese-scholar music chinese-man chinese-young-man
      He just puffed his cheeks and nodded. | 他只是鼓着腮帮子，摇头晃脑。
      For years, nobody noticed. | 好多年都没人发现。
      @ chinese-palace chinese-emperor flute chinese-man surprise
      Then a new king came. | 后来，新王即位了。
      "I like music, too," he said. | 他说：“我也喜欢音乐。”
      "Tomorrow, play for me one by one." | “明天，你们一个一个吹给我听。”
      @ night-courtyard chinese-man sack
      That night, Mr Nanguo climbed over the wall. | 当天夜里，南郭先生就翻墙逃走了。
  - id: box-and-pearl
    title: The Box and the Pearl
    translation: 买椟还珠
    level: short
    source: 买椟还珠
    scenes: |
      @ chinese-room chinese-merchant pearl box
      A trader had a wonderful pearl. | 一个商人有一颗极好的珍珠。
      He made a sweet-smelling box for it. | 他给珍珠做了个香喷喷的盒子。
      He covered the box with jade and feathers. | 盒子上镶满了美玉和翠羽。
      @ chinese-town chinese-merchant box chinese-man heart
      "How beautiful!" said a man at the market. | 集市上有个人说：“真漂亮！”
      He paid a high price and left. | 他付了一大笔钱就走了。
      Soon he came running back. | 不一会儿，他又跑了回来。
      @ chinese-town chinese-merchant surprise pearl chinese-man
      "You left this thing in my box." | “你把这个东西落在我的盒子里了。”
      He handed over the pearl. | 他把珍珠还给了商人。
      Then off he went, very pleased. | 然后他心满意足地走了。
  - id: what-if-sky-falls
    title: What If the Sky Falls?
    translation: 杞人忧天
    level: short
    source: 杞人忧天
    scenes: |
      @ chinese-courtyard chinese-man tears cloud
      A man of Qi could not sleep. | 有个杞国人总是睡不着。
      "What if the sky falls on me?" | “天塌下来砸到我可怎么办？”
      @ chinese-courtyard chinese-man question chinese-scholar
      "The sky is only air," said his friend. | 朋友说：“天不过是空气。”
      "You walk about in it all day." | “你整天都在里面走来走去。”
      "What if the ground breaks?" | “那地陷下去怎么办？”
      "It is earth all the way down." | “地底下全是实实在在的土。”
      "Jump on it and see!" | “你跳一跳试试！”
      The man jumped, and nothing happened. | 那人跳了跳，什么事也没有。
      @ chinese-room chinese-man zzz bed
      That night, he slept like a baby. | 那天晚上，他睡得可香了。
  - id: learning-to-walk-in-handan
    title: Learning to Walk in Handan
    translation: 邯郸学步
    level: short
    source: 邯郸学步
    scenes: |
      @ chinese-town chinese-young-man chinese-scholar
      The people of Handan walked beautifully. | 邯郸人走路特别好看。
      A young man went there to learn. | 一个年轻人专门去那里学。
      @ chinese-town chinese-young-man chinese-woman chinese-old-man
      First he copied a lady's little steps. | 他先学一位女子的小碎步。
      Then he copied an old man's slow ones. | 又学一位老人慢悠悠的步子。
      Nothing looked right. | 怎么学都不像。
      @ chinese-town chinese-young-man dizzy
      "I'll go back to my old way." | “我还是照原来那样走吧。”
      But which foot went first? | 可是该先迈哪只脚呢？
      He had forgotten! | 他忘了！
      @ road chinese-young-man tears
      He went home on his hands and knees. | 他只好爬着回家了。
  - id: dong-shi-copies-frown
    title: Dong Shi Copies a Frown
    translation: 东施效颦
    level: short
    source: 东施效颦
    scenes: |
      @ rice-field chinese-princess chinese-woman
      Xi Shi was the village beauty. | 西施是村里最美的姑娘。
      One day, she had a pain. | 有一天，她心口疼。
      She held her chest and frowned. | 她捂着胸口，皱着眉头。
      People still said, "How lovely she is!" | 大家还是说：“她真美！”
      @ rice-field chinese-woman idea
      "So that is the secret!" thought Dong Shi. | 东施想：“原来秘诀在这儿！”
      She went about frowning as hard as possible. | 她使劲皱着眉，在村里走来走去。
      @ rice-field chinese-woman anger chinese-boy surprise
      Children ran, and neighbours shut their doors. | 孩子们跑开了，邻居们关上了门。
      "What's wrong?" she asked. | 她问：“这是怎么了？”
      "We liked your own smile better!" | “我们更喜欢你自己的笑脸！”
  - id: no-silver-here
    title: No Silver Here
    translation: 此地无银三百两
    level: short
    source: 此地无银三百两
    scenes: |
      @ night-courtyard chinese-man chest
      Zhang San{s aa1 n} had three hundred silver coins. | 张三有三百两银子。
      He buried them behind his house. | 他把银子埋在了屋后。
      Still worried, he put up a sign. | 他还不放心，就立了块牌子。
      "There is no silver here." | “此地无银三百两。”
      @ night-courtyard chinese-farmer idea chest
      His neighbour, Wang Er{aa1 r}, saw the sign. | 邻居王二看见了牌子。
      He dug up every coin. | 他把银子全挖走了。
      Then he began to worry, too. | 接着，他也担心起来。
      @ chinese-courtyard chinese-man surprise hole
      In the morning, there was a second sign. | 第二天早上，那里多了一块牌子。
      "Wang Er{aa1 r} next door did not take it." | “隔壁王二不曾偷。”
  - id: snake-in-cup
    title: The Snake in the Cup
    translation: 杯弓蛇影
    level: short
    source: 杯弓蛇影
    scenes: |
      @ chinese-room chinese-man surprise tea chinese-official
      A guest saw a snake in his cup. | 客人看见杯子里有条蛇。
      He was too polite to say so. | 他不好意思说。
      He shut his eyes and drank. | 他闭上眼睛喝了下去。
      @ chinese-room chinese-man tears bed
      At home, he felt terribly ill. | 回到家，他就病倒了。
      @ chinese-room chinese-man bow chinese-official idea
      His friend asked him back. | 朋友又把他请了来。
      "Same seat, same cup. Is it there?" | “还是这个座位、这个杯子，蛇还在吗？”
      "Yes!" | “在！”
      The friend took a bow{b ow1} off the wall. | 朋友取下了墙上的一张弓。
      @ chinese-room chinese-man heart tea chinese-official
      The snake was gone! | 蛇不见了！
      And so was the man's illness. | 客人的病也一下子好了。
  - id: who-took-my-axe
    title: Who Took My Axe?
    translation: 疑邻盗斧
    level: short
    source: 疑邻盗斧
    scenes: |
      @ rice-field chinese-farmer question chinese-boy
      A farmer could not find his axe. | 一个农夫的斧头不见了。
      He looked at the boy next door. | 他看了看邻居家的孩子。
      @ rice-field chinese-farmer anger chinese-boy
      The boy walked like a thief. | 那孩子走路像小偷。
      He talked like a thief. | 说话像小偷。
      He even said hello like a thief! | 连打招呼都像小偷！
      @ mountain chinese-farmer surprise axe
      Next day, the farmer went up the hill. | 第二天，农夫上了山。
      There lay the axe, where he left it. | 斧头就在那儿，是他自己落下的。
      @ rice-field chinese-farmer axe chinese-boy
      On the way home, he met the boy. | 回家路上，他又遇见了那孩子。
      What a nice, honest face he had! | 那张脸多么可爱、多么老实啊！
  - id: long-pole-and-gate
    title: The Long Pole and the Gate
    translation: 截竿入城
    level: short
    source: 截竿入城
    scenes: |
      @ chinese-town chinese-farmer bamboo wall
      A man took a long pole to town. | 有个人拿着长竹竿进城。
      Held upright, it stuck in the gate. | 他竖着拿，进不了城门。
      Held sideways, it stuck again. | 他横着拿，还是进不去。
      @ chinese-town chinese-farmer question bamboo chinese-old-man
      Along came an old man. | 这时来了一位老人。
      "I have seen a lot in my life." | “我这辈子见的事可多了。”
      "Why not cut it in two?" | “你怎么不把它锯成两截呢？”
      @ chinese-town chinese-farmer saw sticks chinese-old-man
      So they did, and in he went. | 他们照办了，果然进了城。
      But who wants half a pole? | 可半截竹竿还有谁要呢？
      Can you think of a better way? | 你能想出更好的办法吗？
  - id: hiding-behind-leaf
    title: Hiding Behind a Leaf
    translation: 一叶障目
    level: short
    source: 一叶障目
    scenes: |
      @ chinese-room chinese-scholar book leaf
      A man read about a magic leaf. | 有个人从书上看到一种神奇的叶子。
      Behind it, nobody could see you. | 躲在它后面，谁也看不见你。
      @ chinese-room chinese-scholar leaf chinese-woman anger
      He tried leaf after leaf on his wife. | 他拿起一片又一片叶子问妻子。
      "Can you see me? And now?" | “看得见我吗？现在呢？”
      "No!" she said at last, tired of it. | 妻子烦透了，只好说：“看不见！”
      @ chinese-town chinese-scholar leaf chinese-merchant surprise
      He hurried to market, holding up his leaf. | 他举着叶子，赶到集市上。
      He helped himself to everything. | 他见什么拿什么。
      @ chinese-town chinese-scholar surprise chinese-soldier
      "Stop, thief!" shouted a guard. | 差役大喊：“小偷，站住！”
      "Who, me? But I'm not here!" | “说我吗？可你看不见我呀！”
  - id: fifty-steps-and-hundred
    title: Fifty Steps and a Hundred
    translation: 五十步笑百步
    level: short
    source: 五十步笑百步
    scenes: |
      @ field chinese-soldier drum chinese-young-man
      The drums sounded, and the battle began. | 战鼓一响，仗打起来了。
      Two soldiers dropped their spears and ran. | 两个士兵丢下长矛就跑。
      One ran a hundred steps. | 一个跑了一百步。
      The other stopped after fifty. | 另一个跑了五十步就停下了。
      @ road chinese-soldier speech chinese-young-man anger
      "Ha, what a coward you are!" he laughed. | 他笑道：“哈，你真是个胆小鬼！”
      @ chinese-palace chinese-scholar chinese-emperor
      Mencius told this story to a king. | 孟子把这个故事讲给梁惠王听。
      "But they both ran away!" said the king. | 梁惠王说：“可他们俩都逃跑了呀！”
      "Yes, and you laugh at other kings." | “是啊，您也在笑话别的国君。”
      "Are you so very different?" | “您和他们又差多少呢？”
  - id: i-only-saw-gold
    title: I Only Saw the Gold
    translation: 齐人攫金
    level: short
    source: 齐人攫金
    scenes: |
      @ chinese-room chinese-man thought gold
      A man thought about gold all day. | 有个人整天想着金子。
      At night, he dreamed about it. | 夜里做梦也是金子。
      @ chinese-town chinese-man gold chinese-merchant surprise
      One morning, he went to the busy market. | 一天早上，他来到热闹的集市。
      There was gold on a table! | 桌上摆着金子！
      He picked it up and walked off. | 他抓起来就走。
      @ chinese-town chinese-man chinese-soldier question
      A guard caught him in three steps. | 没走三步，他就被差役抓住了。
      "Why steal with all these people watching?" | “这么多人看着，你怎么还敢拿？”
      @ chinese-town chinese-man surprise chinese-soldier chinese-woman
      The man looked around in surprise. | 那人吃惊地看看四周。
      "What people? I only saw the gold." | “哪有人？我只看见了金子。”
  - id: one-hen-month
    title: One Hen a Month
    translation: 月攘一鸡
    level: short
    source: 月攘一鸡
    scenes: |
      @ chinese-courtyard chinese-man hen hen
      Every day, a man stole a neighbour's hen. | 有个人每天偷邻居一只鸡。
      @ chinese-courtyard chinese-man hen chinese-scholar anger
      "That is wrong," a friend told him. | 朋友对他说：“这是不对的。”
      "Good people don't do such things." | “好人不做这种事。”
      "You are right," said the man. | 那人说：“你说得对。”
      @ chinese-courtyard chinese-man idea chinese-scholar
      "From now on, only one a month." | “从今往后，我每月只偷一只。”
      "And next year, I'll stop!" | “到了明年，我就不偷了！”
      He felt very proud of himself. | 他觉得自己真了不起。
      @ chinese-courtyard chinese-man question hen chinese-scholar
      His friend shook his head. | 朋友摇了摇头。
      "You know it's wrong. Why not stop today?" | “明知不对，为什么不今天就改？”
  - id: inside-out-coat
    title: The Inside-Out Coat
    translation: 反裘负刍
    level: short
    source: 反裘负刍
    scenes: |
      @ road chinese-emperor chinese-farmer sticks
      A ruler met a man carrying hay. | 魏文侯遇见一个背草料的人。
      His fur coat was on inside out. | 那人把皮袄反穿着。
      @ road chinese-emperor question chinese-farmer coat
      "Why is the fur on the inside?" | “你怎么把毛穿在里面？”
      "I love the fur," said the man. | 那人说：“我爱惜这些毛。”
      "This way, the hay only rubs the skin." | “这样，草料就只磨得到皮了。”
      The ruler looked at the thin, worn skin. | 魏文侯看了看那磨薄的皮子。
      @ road chinese-emperor chinese-farmer surprise
      "And when the skin is gone?" he asked. | 他问：“要是皮磨没了呢？”
      "What will your fur hold on to?" | “你的毛还能长在哪儿？”
  - id: running-from-shadow
    title: Running from a Shadow
    translation: 畏影恶迹
    level: short
    source: 畏影恶迹
    scenes: |
      @ road chinese-man surprise footprints sun
      A man was afraid of his shadow. | 有个人害怕自己的影子。
      He hated his footprints, too. | 他还讨厌自己的脚印。
      So he tried to run away from them. | 于是他想跑开，甩掉它们。
      @ field chinese-man anger footprints footprints
      More steps only made more footprints. | 步子越多，脚印就越多。
      And the shadow stayed at his heels. | 影子也紧跟在他脚后。
      "I must go faster!" he cried. | 他喊：“我得再快点儿！”
      @ meadow chinese-man dizzy tree
      He ran until he fell down. | 他一直跑到累倒在地。
      Beside the road stood a big, shady tree. | 路边就有一棵浓荫大树。
      He only needed to sit still under it. | 他本来只要在树下静静坐着就行了。
  - id: just-like-old-trousers
    title: Just Like the Old Trousers
    translation: 卜妻为裤
    level: short
    source: 卜妻为裤
    scenes: |
      @ chinese-room chinese-man chinese-woman scissors
      Mr Bu's trousers were full of holes. | 卜先生的裤子上满是破洞。
      His wife bought some fine new cloth. | 妻子买来一块上好的新布。
      "How shall I make them?" she asked. | 她问：“新裤子做成什么样？”
      "Just like the old ones." | “跟旧的一样就行。”
      @ night-chinese-room chinese-woman needle thread
      She sewed all night. | 她缝了一整夜。
      Then she looked at the old pair. | 然后她看了看旧裤子。
      Snip, snip, she cut holes in the knees. | 咔嚓，咔嚓，她在膝盖上剪了洞。
      She rubbed in some mud as well. | 她还往上面抹了些泥。
      @ chinese-room chinese-man surprise chinese-woman
      "There! You can't tell them apart!" | “好啦！保准你分不出来！”
  - id: sunshine-for-king
    title: Sunshine for the King
    translation: 野人献曝
    level: short
    source: 野人献曝
    scenes: |
      @ snow chinese-farmer tears
      A poor farmer shivered all winter. | 一个穷农夫哆嗦了一冬天。
      He had never seen a warm house. | 他从没见过暖和的房子。
      He had never heard of fur coats. | 也没听说过皮袄。
      @ field chinese-farmer heart sun
      In spring, the sun warmed his back. | 春天，太阳晒暖了他的背。
      "Oh, this is wonderful!" | “啊，太舒服了！”
      @ field chinese-farmer idea chinese-woman
      He ran to tell his wife. | 他跑去告诉妻子。
      "I'm sure nobody else knows this secret." | “这个秘密，别人肯定不知道。”
      "I'll take it to the king!" | “我要把它献给国君！”
      "Just think what he will give us!" | “想想看，他会赏我们多少东西！”
  - id: letter-to-mr-wan
    title: A Letter to Mr Wan
    translation: 奈何姓万
    level: short
    source: 奈何姓万
    scenes: |
      @ chinese-room chinese-boy brush chinese-scholar
      A rich man's son was learning to write. | 一个富人的儿子在学写字。
      One line meant one, two lines meant two. | 一横是“一”，两横是“二”。
      Three lines meant three. | 三横是“三”。
      "Easy! Send my teacher home!" he said. | 他说：“真简单！让先生回去吧！”
      @ chinese-room chinese-boy letter chinese-merchant
      One day, Father wanted to invite Mr Wan. | 一天，父亲想请万先生来做客。
      Wan means ten thousand. | 这个“万”，就是一万的万。
      "Write him a letter, son." | “儿子，给他写张请帖。”
      @ chinese-room chinese-boy tears scroll chinese-merchant
      At noon, the boy was still writing. | 到了中午，儿子还在写。
      "What a terrible name!" he cried. | 他哭着说：“姓什么不好，偏姓万！”
      "I've only done five hundred lines!" | “我才画了五百横！”
  - id: only-top-floor
    title: Only the Top Floor
    translation: 空中楼阁
    level: short
    source: 空中楼阁
    scenes: |
      @ chinese-town chinese-merchant heart temple
      A rich man saw a three-storey house. | 一个富人看见一座三层的楼。
      The view from the top was wonderful. | 顶层的风景好极了。
      "Build me one like that," he said. | 他说：“给我也盖一座。”
      @ chinese-courtyard chinese-merchant question stones chinese-man
      The builder began to lay stones. | 工匠开始铺石头。
      "What are you doing down there?" | “你在地上忙什么？”
      "Making the first floor, sir." | “在盖第一层呀，老爷。”
      @ chinese-courtyard chinese-merchant anger chinese-man surprise
      "I don't want the first or second!" | “我不要第一层，也不要第二层！”
      "Just build me the third!" | “只给我盖第三层！”
      The builder packed his tools and went home. | 工匠收起工具，回家去了。
  - id: mouthful-of-salt
    title: A Mouthful of Salt
    translation: 愚人食盐
    level: short
    source: 愚人食盐
    scenes: |
      @ chinese-room chinese-man bowl chinese-woman
      A man was eating at a friend's house. | 有个人在朋友家吃饭。
      The soup had no taste at all. | 汤一点儿味道也没有。
      His friend added a little salt. | 朋友加了一点儿盐。
      @ chinese-room chinese-man heart bowl salt
      Now it was delicious! | 这下好喝极了！
      "So the good taste comes from salt!" | “原来好味道都是盐给的！”
      "Then a lot must be even better." | “那多吃些一定更香。”
      @ chinese-room chinese-man salt
      At home, he filled a big spoon. | 回到家，他舀了满满一大勺。
      He put it all in his mouth. | 他一口全塞进嘴里。
      @ chinese-room chinese-man tears water-jar
      "Water! Water! Quick!" | “水！水！快拿水来！”
  - id: what-is-sun-like
    title: What Is the Sun Like?
    translation: 扣盘扪烛
    level: short
    source: 扣盘扪烛
    scenes: |
      @ chinese-courtyard chinese-old-man plate chinese-man
      A blind man asked about the sun. | 一位盲人问太阳是什么样的。
      "It's like this round plate," said one friend. | 一个朋友说：“像这个圆铜盘。”
      He tapped the plate, and it rang. | 他敲了敲，盘子当当响。
      @ chinese-town chinese-old-man bell music
      Later, he heard a bell. | 后来，他听见了钟声。
      "Is that the sun?" | “那是太阳吗？”
      @ chinese-courtyard chinese-old-man candle chinese-woman
      "No, it shines like a candle," said another. | 另一个说：“不，它像蜡烛一样发光。”
      He felt the long, thin candle. | 他摸了摸细长的蜡烛。
      @ chinese-courtyard chinese-old-man question flute
      Next day, he picked up a flute. | 第二天，他摸到一支笛子。
      "Is this the sun?" | “这是太阳吗？”
      Words alone could not show him. | 光靠别人说，是弄不明白的。
  - id: where-water-chestnuts-grow
    title: Where Water Chestnuts Grow
    translation: 北人食菱
    level: short
    source: 北人食菱
    scenes: |
      @ chinese-room chinese-official chestnut chinese-man
      A northerner went to dinner in the south. | 一个北方人到南方赴宴。
      He had never seen water chestnuts before. | 他从没见过菱角。
      Crunch, he ate one, shell and all. | 咔嚓，他连壳吃了下去。
      @ chinese-room chinese-official tears chinese-man surprise
      "You should peel it first," said his host. | 主人说：“要先剥壳呀。”
      "I know that! The shell keeps me cool." | “我知道！吃壳是为了清热。”
      "Do you have them in the north?" | “你们北方也有菱角吗？”
      @ chinese-room chinese-official speech chinese-man
      "Of course! They grow on every mountain!" | “当然！满山都是！”
      Everyone tried hard not to laugh. | 大家使劲忍住笑。
      Water chestnuts grow in ponds. | 菱角是长在水里的。
  - id: how-shall-we-cook-goose
    title: How Shall We Cook the Goose?
    translation: 兄弟争雁
    level: short
    source: 兄弟争雁
    scenes: |
      @ meadow chinese-archer chinese-young-man wild-goose
      Two brothers saw a wild goose overhead. | 兄弟俩看见天上有只大雁。
      The elder lifted his bow. | 哥哥举起了弓。
      "We'll boil it," he said. | 他说：“咱们煮着吃。”
      @ meadow chinese-archer anger chinese-young-man anger
      "No, we'll roast it!" | “不，烤着吃！”
      "Boil!" "Roast!" "Boil!" | “煮！”“烤！”“煮！”
      @ rice-field chinese-archer chinese-young-man chinese-old-man
      They went to ask an old man. | 他们去请一位老人评理。
      "Boil one half and roast the other." | “一半煮，一半烤。”
      What a good idea! | 真是个好主意！
      The brothers ran happily back. | 兄弟俩高高兴兴地跑了回去。
      @ meadow chinese-archer surprise chinese-young-man cloud
      But the sky was quite empty. | 可是天上早已空空的了。
  - id: best-name-for-cat
    title: The Best Name for a Cat
    translation: 猫号
    level: short
    source: 猫号
    scenes: |
      @ chinese-room chinese-merchant cat
      A proud man named his cat Tiger. | 有个人得意地给猫取名叫“虎猫”。
      "A dragon is greater," said a guest. | 一位客人说：“龙更厉害。”
      @ sky dragon cloud wind
      "Dragons need clouds. Call him Cloud!" | “龙离不开云，叫他云猫吧！”
      "Wind blows clouds away. Call him Wind!" | “风能吹散云，叫他风猫吧！”
      @ chinese-courtyard cat question wall mouse
      "A wall stops the wind. Call him Wall!" | “墙能挡住风，叫他墙猫吧！”
      "Mice make holes in walls. Call him Mouse!" | “老鼠能在墙上打洞，叫他鼠猫吧！”
      @ chinese-courtyard chinese-merchant cat chinese-old-man
      An old neighbour laughed and laughed. | 一位老邻居笑个不停。
      "And who catches mice?" he asked. | 他问：“那捉老鼠的又是谁呢？”
      "He's a cat. Let him be a cat!" | “猫就是猫，就让他当猫吧！”
